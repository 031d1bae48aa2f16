import { useWindowDimensions, View } from 'react-native';
import { cornerRadius, createThemedStyles, spacingScale } from '../../theme';
import { AppText } from '../AppText';
import { ButtonPair } from '../ButtonPair';
import { FieldScrollView } from '../form/FieldScrollView';
import { IconTile } from '../IconTile';

const MIN_HEIGHT_FOR_ICON = 640;

/** Scrolling content above fixed `primary` and `secondary` buttons. */
export function SheetLayout({
  icon,
  tone,
  title,
  message,
  primary,
  secondary,
  children,
}) {
  const styles = useStyles();
  const hasRoomForIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <>
      <FieldScrollView
        alwaysBounceVertical={false}
        contentStyle={styles.content}
      >
        {icon && hasRoomForIcon && (
          <IconTile icon={icon} tone={tone} variant="large" />
        )}
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message && <AppText color="textBody">{message}</AppText>}
        </View>
        {children}
      </FieldScrollView>
      {(primary || secondary) && (
        <View style={styles.buttons}>
          <ButtonPair primary={primary} secondary={secondary} />
        </View>
      )}
    </>
  );
}

/** A tinted block of facts inside a sheet. IconRows bring their own padding. */
export function SheetPanel({ hasRows = false, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, hasRows && styles.rowPanel, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  content: {
    gap: spacingScale.md,
    paddingBottom: 2,
    paddingHorizontal: spacingScale.xl,
  },
  heading: { gap: spacingScale.xs },
  buttons: { paddingHorizontal: spacingScale.xl, paddingTop: spacingScale.lg },
  panel: {
    backgroundColor: theme.background,
    borderRadius: cornerRadius.button,
    paddingHorizontal: 14,
    paddingVertical: spacingScale.md,
  },
  rowPanel: { paddingVertical: 0 },
}));
