import { AppText } from './AppText';

export function HeadingText(props) {
  return <AppText role="heading" variant="heading" {...props} />;
}
