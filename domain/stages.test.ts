import { findNextStage } from './stages';

const STAGES = [
  { id: 'wet', kind: 'active' },
  { id: 'reclaim', kind: 'failed' },
  { id: 'glazed', kind: 'active' },
  { id: 'finished', kind: 'finished' },
  { id: 'sold', kind: 'sold' },
] as const;

test('the last active stage is followed by the finished stage', () => {
  expect(findNextStage(STAGES, 'glazed')?.id).toBe('finished');
});

test('a failed stage between two active stages is skipped', () => {
  expect(findNextStage(STAGES, 'wet')?.id).toBe('glazed');
});

test.each(['reclaim', 'finished', 'sold'])('stage %s has no next stage', stageId => {
  expect(findNextStage(STAGES, stageId)).toBeUndefined();
});
