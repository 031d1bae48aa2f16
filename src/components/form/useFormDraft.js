import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDraftWriter } from '../../hooks/useDrafts';
import { showErrorToast } from '../feedback/showToast';
import { MenuSheet } from '../sheets/MenuSheet';
import { useOpenSheet } from '../sheets/SheetHost';
import { createAutosaver } from './createAutosaver';

/**
 * Saves `form` as the case's draft of `kind` while the user types. Returns
 * `commitDraft`, which runs the write that replaces the draft, and the
 * `confirmLeave` for the form's LeaveGuard.
 */
export function useFormDraft(form, { caseId, kind, isResumed }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const writer = useDraftWriter(caseId, kind);
  const phaseRef = useRef('editing');
  const [autosaver] = useState(() => {
    const initialJson = JSON.stringify(form.getValues());
    return createAutosaver({
      save: () => {
        const values = form.getValues();
        const isUntouched =
          !isResumed && JSON.stringify(values) === initialJson;
        return isUntouched ? writer.discard() : writer.save(values);
      },
      onError: error => showErrorToast(t, t('draft.saveFailed'), error),
    });
  });

  useEffect(() => {
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: () => phaseRef.current === 'editing' && autosaver.schedule(),
    });
    // The system can kill the app at any time after it leaves the foreground.
    const appStateSubscription = AppState.addEventListener(
      'change',
      autosaver.flush,
    );
    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
      autosaver.flush().then(writer.invalidate);
    };
  }, [autosaver, form, writer]);

  // No autosave may start after `write`, or it would bring the draft back.
  async function commitDraft(write) {
    phaseRef.current = 'writing';
    autosaver.cancel();
    try {
      const result = await write();
      phaseRef.current = 'finished';
      return result;
    } catch (error) {
      phaseRef.current = 'editing';
      autosaver.schedule({ isErrorReported: true });
      throw error;
    }
  }

  async function discardDraft() {
    try {
      await commitDraft(writer.discard);
      return true;
    } catch (error) {
      showErrorToast(t, t('draft.discardFailed'), error);
      return false;
    }
  }

  async function confirmLeave() {
    if (phaseRef.current === 'finished') {
      return true;
    }
    const choice = await openSheet(MenuSheet, buildLeaveMenu(t));
    if (choice === 'keep') {
      return autosaver.flush();
    }
    return choice === 'discard' && discardDraft();
  }

  return { commitDraft, confirmLeave };
}

function buildLeaveMenu(t) {
  return {
    title: t('draft.leaveTitle'),
    cancelLabel: t('common.keepEditing'),
    items: [
      {
        value: 'keep',
        icon: 'file-document-edit-outline',
        tone: 'orange',
        title: t('draft.keep'),
        subtitle: t('draft.keepHint'),
      },
      {
        value: 'discard',
        icon: 'trash-can-outline',
        tone: 'red',
        title: t('common.discard'),
        subtitle: t('draft.discardHint'),
      },
    ],
  };
}
