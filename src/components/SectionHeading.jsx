import { AppText } from './AppText';

export function SectionHeading(props) {
  return <AppText role="heading" variant="heading" {...props} />;
}
