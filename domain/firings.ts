import { z } from 'zod';
import { formatCone, parseConeRange } from './cones';
import { localDateSchema, notesSchema, optionalNameSchema } from './inputSchemas';
import type { FiringRole, StageKind } from './stages';

export const FIRING_TYPES = ['bisque', 'glaze', 'other'] as const;
export type FiringType = (typeof FIRING_TYPES)[number];

export const FIRING_OUTCOMES = ['passed', 'refire', 'failed'] as const;
export type FiringOutcome = (typeof FIRING_OUTCOMES)[number];

/** The role of the stage in which pieces wait for each type of firing. */
export const WAITING_ROLES: Record<FiringType, FiringRole | null> = {
  bisque: 'dry',
  glaze: 'glazed',
  other: null,
};

export const firingInputSchema = z.object({
  date: localDateSchema,
  type: z.enum(FIRING_TYPES),
  cone: optionalNameSchema,
  atmosphere: optionalNameSchema,
  notes: notesSchema,
  pieceIds: z.array(z.string()),
});
export type FiringInput = z.infer<typeof firingInputSchema>;

/** How one piece came out. Only a failed piece has a reason. */
export interface PieceResult {
  outcome: FiringOutcome;
  failureReason: string | null;
}

export type ResultsByPieceId = Partial<Record<string, PieceResult>>;

export const PASSED_RESULT: PieceResult = { outcome: 'passed', failureReason: null };

export const FIRING_NAMES: Record<FiringType, string> = {
  bisque: 'Bisque firing',
  glaze: 'Glaze firing',
  other: 'Firing',
};

/** `Glaze firing, cone 10`. */
export function describeFiring({ type, cone }: { type: FiringType; cone: string }): string {
  const coneText = parseConeRange(cone) ? formatCone(cone).toLowerCase() : cone;
  return coneText === '' ? FIRING_NAMES[type] : `${FIRING_NAMES[type]}, ${coneText}`;
}

/** Where good pieces go, given `stages` in board order. They stay put after an `other` firing. */
export function findPassedStage<Stage extends { kind: StageKind; firingRole: FiringRole | null }>(
  stages: readonly Stage[],
  type: FiringType,
): Stage | undefined {
  if (type === 'bisque') return stages.find(stage => stage.firingRole === 'bisqued');
  return type === 'glaze' ? stages.find(stage => stage.kind === 'finished') : undefined;
}

interface NumberedPieces {
  id: string;
  pieceIds: string[];
  serialNumbers: number[];
}

/** Splits each group into parts whose pieces have the same result. No entry means passed. */
export function splitGroupsByResult<Group extends NumberedPieces>(
  groups: readonly Group[],
  results: ResultsByPieceId,
): (Group & PieceResult)[] {
  return groups.flatMap(group => {
    const partsByResult = new Map<string, Group & PieceResult>();
    group.pieceIds.forEach((pieceId, index) => {
      const { outcome, failureReason } = results[pieceId] ?? PASSED_RESULT;
      const key = `${outcome} ${failureReason ?? ''}`;
      const part = partsByResult.get(key) ?? {
        ...group,
        id: pieceId,
        pieceIds: [],
        serialNumbers: [],
        outcome,
        failureReason,
      };
      part.pieceIds.push(pieceId);
      part.serialNumbers.push(...group.serialNumbers.slice(index, index + 1));
      partsByResult.set(key, part);
    });
    return [...partsByResult.values()];
  });
}

export function countOutcomes(
  groups: readonly { pieceIds: string[]; outcome: FiringOutcome }[],
): Record<FiringOutcome, number> {
  const counts = { passed: 0, refire: 0, failed: 0 };
  for (const group of groups) counts[group.outcome] += group.pieceIds.length;
  return counts;
}
