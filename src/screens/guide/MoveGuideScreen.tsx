import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Lesson } from './Lesson';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';

const TOPICS = ['faces', 'prime', 'half', 'wide'] as const;

const EXAMPLES = {
  faces: { size: 3, suffix: '' },
  prime: { size: 3, suffix: "'" },
  half: { size: 3, suffix: '2' },
  wide: { size: 4, suffix: 'w' },
} as const;

export function MoveGuideScreen() {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('faces');
  return (
    <Screen title={t('guide.title')}>
      <View style={styles.content}>
        <SegmentedControl
          label={t('guide.topic')}
          options={TOPICS}
          value={topic}
          getOptionLabel={(option) => `R${EXAMPLES[option].suffix}`}
          onChange={setTopic}
        />
        <Lesson
          title={t(`guide.${topic}.title`)}
          text={t(`guide.${topic}.text`)}
          {...EXAMPLES[topic]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
