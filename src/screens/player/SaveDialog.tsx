import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useLocaleTag } from '../../locales/LanguageProvider';
import { MAX_TITLE_LENGTH } from '../../stores/types';
import type { Solution } from '../../stores/types';
import { colours, radii, sizes, spacing, typography } from '../../theme';

type Props = {
  solution: Solution;
  savedTitle: string | null;
  onSave: (title: string) => void;
  onCancel: () => void;
};

export function SaveDialog({ solution, savedTitle, onSave, onCancel }: Props) {
  const { t } = useTranslation();
  const localeTag = useLocaleTag();
  const [title, setTitle] = useState(() => {
    const date = new Date(solution.createdAt).toLocaleDateString(localeTag, {
      day: 'numeric',
      month: 'short',
    });
    return savedTitle ?? t('player.saveDialog.defaultTitle', { size: solution.size, date });
  });
  const isEmpty = title.trim() === '';

  function submitTitle() {
    if (!isEmpty) onSave(title.trim());
  }

  return (
    <Dialog title={t('player.saveDialog.title')} onDismiss={onCancel}>
      <View style={styles.field}>
        <View style={styles.labels}>
          <AppText variant="label" colour="textSecondary">
            {t('player.saveDialog.field')}
          </AppText>
          <AppText variant="label" colour="textSecondary">
            {title.length} / {MAX_TITLE_LENGTH}
          </AppText>
        </View>
        <TextInput
          aria-label={t('player.saveDialog.field')}
          value={title}
          onChangeText={setTitle}
          onSubmitEditing={submitTitle}
          maxLength={MAX_TITLE_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
          keyboardAppearance="dark"
          selectionColor={colours.accent}
          style={[styles.input, isEmpty && styles.invalidInput]}
        />
        {isEmpty && (
          <AppText variant="caption" colour="errorText" role="alert">
            {t('player.saveDialog.emptyTitle')}
          </AppText>
        )}
      </View>
      <Button label={t('player.save')} disabled={isEmpty} onPress={submitTitle} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    ...typography.body,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.background,
    color: colours.text,
  },
  invalidInput: { borderColor: colours.error },
});
