import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { InputFrame } from '../../components/form/InputFrame';
import { useNonTextField } from '../../components/form/useNonTextField';
import { IconOnlyButton } from '../../components/IconOnlyButton';
import { InlineRow } from '../../components/InlineRow';
import { LinkButton } from '../../components/LinkButton';
import { AttachmentRow } from '../../components/record/AttachmentRow';
import { RowGroup } from '../../components/RowGroup';
import { useDoubleTapBlock } from '../../components/useDoubleTapBlock';
import { isExchangeType } from '../../domain/eventTypes';
import { spacingScale } from '../../theme';

export function AttachmentsField({ control, onAttach }) {
  const { t } = useTranslation();
  const {
    value: attachments,
    setValue,
    errorCode,
    frameProps,
  } = useNonTextField({ control, name: 'attachments' });
  const [type, isVoid] = useWatch({ control, name: ['type', 'isVoid'] });
  const areNamesPrinted =
    attachments.length > 0 && isExchangeType(type) && !isVoid;
  const { isBlocked, startBlock } = useDoubleTapBlock();

  function removeAttachment(removedId) {
    startBlock();
    setValue(attachments.filter(({ id }) => id !== removedId));
  }

  return (
    <InputFrame
      {...frameProps}
      errorCode={errorCode}
      hint={areNamesPrinted && t('attachments.namesPrinted')}
    >
      <InlineRow isSpread style={styles.heading}>
        <AppText variant="captionStrong" color="textBody">
          {t('record.field.attachments')}
        </AppText>
        <LinkButton
          icon="paperclip"
          label={t('attachments.attach')}
          onPress={onAttach}
        />
      </InlineRow>
      {attachments.length > 0 && (
        <RowGroup>
          {attachments.map(attachment => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              style={styles.row}
            >
              <IconOnlyButton
                icon="close"
                isSubtle
                isDisabled={isBlocked}
                label={t('attachments.remove', {
                  name: attachment.originalName,
                })}
                onPress={() => removeAttachment(attachment.id)}
                style={styles.removeButton}
              />
            </AttachmentRow>
          ))}
        </RowGroup>
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -spacingScale.sm },
  row: { paddingVertical: 6 },
  removeButton: { marginHorizontal: -spacingScale.md },
});
