import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useMovePieces } from '../../../components/pieces/useMovePieces';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { useMoneyFormatter, useStages } from '../../../contexts/StudioSetupContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { useDraftAutosave, type DraftStatus } from '../../../hooks/drafts/useDraftAutosave';
import { useEditorSession } from '../../../hooks/drafts/useEditorSession';
import type { EditorState } from '../../../services/drafts/editorState';
import {
  createPieceSchema,
  listEditedFields,
  type PieceValues,
} from '../../../services/pieces/pieceValues';

interface PieceEditor {
  control: Control<PieceValues>;
  draftStatus: DraftStatus;
  /** True if there is input or a draft to discard. */
  isTouched: boolean;
  isSaving: boolean;
  saveError: Error | null;
  flushDraft: () => Promise<DraftStatus>;
  submitForm: () => void;
  confirmDiscard: () => Promise<void>;
}

/** The form's state, and the three ways out of it: save, discard, and leave with a draft. */
export function usePieceEditor(state: EditorState): PieceEditor {
  const { source, baseValues } = state;
  const navigation = useNavigation();
  const stages = useStages();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const { moveToStage } = useMovePieces();
  const { session, savePieces, discardDraft } = useEditorSession(state);
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: state.initialValues,
    mode: 'onChange',
    resolver: zodResolver(createPieceSchema(useMoneyFormatter()), undefined, { raw: true }),
  });
  const { status: draftStatus, flushDraft } = useDraftAutosave(
    () => session.saveDraft(getValues()),
    state.draftId !== null,
  );
  const hasEdits = useWatch({
    control,
    compute: values => listEditedFields(values, baseValues).length > 0,
  });
  const isTouched = hasEdits || draftStatus !== 'none';
  const isClosing = useRef(false);

  usePreventRemove(isTouched, ({ data: { action } }) => {
    if (isClosing.current) navigation.dispatch(action);
    else
      void keepDraft().then(canLeave => canLeave && closeEditor(() => navigation.dispatch(action)));
  });

  function closeEditor(navigate = () => navigation.goBack()): void {
    if (isClosing.current) return;
    isClosing.current = true;
    navigate();
  }

  /** Resolves to whether the editor may close. */
  async function keepDraft(): Promise<boolean> {
    const status = await flushDraft();
    if (status === 'saved') showToast({ message: 'Kept as a draft on Today' });
    if (status !== 'failed') return true;
    return confirm({
      title: 'The draft couldn’t be saved',
      message: 'If you leave now, your latest changes are lost.',
      confirmLabel: 'Leave anyway',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function saveValues(values: PieceValues): Promise<void> {
    // A saved piece moves to a sold stage after the save, through the question about its sale.
    const isMovingToSold =
      source !== null &&
      values.stageId !== source.stageId &&
      stages.some(({ id, kind }) => id === values.stageId && kind === 'sold');
    const pieceIds = await savePieces
      .mutateAsync(isMovingToSold ? { ...values, stageId: source.stageId } : values)
      // The form shows savePieces.error.
      .catch(() => null);
    if (pieceIds === null) return;

    closeEditor();
    const subject = pieceIds.length > 1 ? `${pieceIds.length} pieces` : values.name.trim();
    if (isMovingToSold) await moveToStage(pieceIds, values.stageId);
    else showToast({ message: `${subject} saved` });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: source ? 'Discard your changes?' : 'Discard this draft?',
      message: source
        ? 'The piece stays as it was last saved.'
        : 'Its photos and everything you entered will be removed.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) discardDraft.mutate(undefined, { onSuccess: () => closeEditor() });
  }

  return {
    control,
    draftStatus,
    isTouched,
    isSaving: savePieces.isPending,
    saveError: savePieces.error,
    flushDraft,
    submitForm: () => void handleSubmit(saveValues)(),
    confirmDiscard,
  };
}
