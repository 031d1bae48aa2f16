import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconOnlyButton } from '../IconOnlyButton';
import { FormTextInput } from './FormTextInput';

export function FormPasswordInput(props) {
  const { t } = useTranslation();
  const [isMasked, setIsMasked] = useState(true);
  return (
    <FormTextInput
      {...props}
      secureTextEntry={isMasked}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      suffix={
        <IconOnlyButton
          icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
          isSubtle
          label={t(isMasked ? 'common.showPassword' : 'common.hidePassword')}
          onPress={() => setIsMasked(!isMasked)}
        />
      }
    />
  );
}
