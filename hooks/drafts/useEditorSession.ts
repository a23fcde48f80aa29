import { useState } from 'react';
import { useServiceContext } from '../../contexts/StudioContext';
import { EditorSession } from '../../services/drafts/editorSession';
import {
  loadEditorState,
  type EditorState,
  type EditorTarget,
} from '../../services/drafts/editorState';
import type { PieceValues } from '../../services/pieces/pieceValues';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

/** `routeKey` keeps two editors on the stack from sharing one result. */
export function useEditorStateQuery(
  routeKey: string,
  target: EditorTarget,
): QueryState<EditorState> {
  return useServiceQuery(['pieceEditor', routeKey, target], context =>
    loadEditorState(context, target),
  );
}

interface EditorSessionHandle {
  session: EditorSession;
  savePieces: ServiceMutation<PieceValues, string[] | null>;
  discardDraft: ServiceMutation<void>;
}

/** One session for the lifetime of the calling component. */
export function useEditorSession(state: EditorState): EditorSessionHandle {
  const context = useServiceContext();
  const [session] = useState(() => new EditorSession(context, state));
  return {
    session,
    savePieces: useServiceMutation((_context, values) => session.savePieces(values), {
      errorDisplay: 'inline',
    }),
    discardDraft: useServiceMutation(() => session.discardDraft(), {
      failureMessage: 'The draft couldn’t be discarded. Try again.',
    }),
  };
}
