import { useTranslation } from 'react-i18next';

import { CorrectionCard } from './CorrectionCard';
import type { Diagnosis } from './diagnosis';
import type { EditorState } from './editorStore';
import { getErrorAdvice, getErrorTitle } from './errorText';
import { HandFixCard } from './HandFixCard';
import { NoticeCard } from './NoticeCard';
import type { NoticeAction } from './NoticeCard';
import type { SolveFlow } from './useSolveFlow';
import { useColourName } from '../../components/useColourName';

type Props = { diagnosis: Diagnosis; editor: EditorState; solveFlow: SolveFlow };

/** Explains a validation error, and offers the way out that fits it. */
export function DiagnosisCard({ diagnosis, editor, solveFlow }: Props) {
  const { t } = useTranslation();
  const getColourName = useColourName();
  const { error, corrections, correctionIndex, handFix, isHandFixShown } = diagnosis;
  const { solveDraft, showDiagnosis, dismissVerdict } = solveFlow;
  const title = getErrorTitle(t, error, getColourName);

  if (handFix !== null && isHandFixShown) {
    const continueAfterFix = () => {
      editor.replaceFacelets(handFix.state.facelets, 'handFix');
      solveDraft({ facelets: handFix.state.facelets });
    };
    return (
      <HandFixCard
        handFix={handFix}
        isLocated={'isLocated' in error && error.isLocated}
        onContinue={continueAfterFix}
        onDismiss={dismissVerdict}
      />
    );
  }

  const confirmColours: NoticeAction | undefined = handFix
    ? {
        label: t('editor.handFix.confirmColours'),
        onPress: () => showDiagnosis({ ...diagnosis, isHandFixShown: true }),
      }
    : undefined;

  if (corrections.length > 0) {
    return (
      <CorrectionCard
        title={title}
        state={editor.draft}
        corrections={corrections}
        selectedIndex={correctionIndex}
        onSelect={(index) => showDiagnosis({ ...diagnosis, correctionIndex: index })}
        onApply={({ state }) => editor.replaceFacelets(state.facelets, 'correction')}
        rejectAction={confirmColours}
        onDismiss={dismissVerdict}
      />
    );
  }

  const isSchemeQuestion = error.code === 'nonStandardScheme';
  const acceptScheme: NoticeAction = {
    label: t('editor.acceptScheme'),
    onPress: () => solveDraft({ allowsAnyScheme: true }),
  };
  return (
    <NoticeCard
      tone={isSchemeQuestion ? 'warning' : 'error'}
      title={title}
      message={getErrorAdvice(t, error)}
      action={isSchemeQuestion ? acceptScheme : confirmColours}
      onDismiss={dismissVerdict}
    />
  );
}
