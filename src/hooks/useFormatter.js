import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

export const FormatterContext = createContext(null);

export function useFormatter() {
  return useContext(FormatterContext);
}

export function useLanguage() {
  return useTranslation().i18n.language;
}
