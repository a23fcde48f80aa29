import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DEFAULT_STAGES } from '../../domain/stages';
import { calculateBoardLayout, COLUMN_GAP } from '../../screens/board/boardLayout';

/** Returns the queries of a stage's column on the Board. */
export async function findColumn(stageName: string): Promise<ReturnType<typeof within>> {
  return within(await screen.findByTestId(`board-column-${stageName}`));
}

/**
 * Lifts the card whose first piece is `pieceId` and releases it over a default stage's column.
 * Jest does not scroll, so the finger travels past the window's edge instead.
 */
export async function dragCard(
  pieceId: string,
  stageName: string,
  endState: State = State.END,
): Promise<void> {
  const { width, fontScale } = Dimensions.get('window');
  const { columnWidth } = calculateBoardLayout(width, fontScale, DEFAULT_STAGES.length);
  const stageIndex = DEFAULT_STAGES.findIndex(stage => stage.name === stageName);
  const target = { absoluteX: (stageIndex + 0.5) * (columnWidth + COLUMN_GAP), absoluteY: 400 };

  await act(async () => {
    fireGestureHandler<PanGesture>(getByGestureTestId(`board-card-${pieceId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...target },
      { state: endState, ...target },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}
