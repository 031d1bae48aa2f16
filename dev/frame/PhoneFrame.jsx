import { useWindowDimensions } from 'react-native';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const VERTICAL_MARGIN = 24;

/** An iframe keeps modals and window dimensions inside the phone's screen. */
export function PhoneFrame({ url }) {
  const { height } = useWindowDimensions();
  const scale = Math.min(1, (height - 2 * VERTICAL_MARGIN) / SCREEN_HEIGHT);

  return (
    <div className="phone-frame" style={{ transform: `scale(${scale})` }}>
      <iframe
        title="Oriai"
        src={url}
        width={SCREEN_WIDTH}
        height={SCREEN_HEIGHT}
      />
    </div>
  );
}
