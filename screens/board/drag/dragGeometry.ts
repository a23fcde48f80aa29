const EDGE_ZONE_WIDTH = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.7;
/** A card lifted inside an edge zone scrolls nothing until it moves this far towards that edge. */
const MIN_TRAVEL = 12;

export interface Point {
  x: number;
  y: number;
}

/** The index of the item at `contentX`. A gap or margin belongs to the item beside it. */
export function findItemIndex(rightEdges: readonly number[], contentX: number): number {
  'worklet';
  const index = rightEdges.findIndex(rightEdge => contentX <= rightEdge);
  return index === -1 ? rightEdges.length - 1 : index;
}

/** Points per millisecond, negative towards the left. It grows with the depth in an edge zone. */
export function calculateScrollVelocity(x: number, startX: number, viewportWidth: number): number {
  'worklet';
  const leftDepth = Math.min(EDGE_ZONE_WIDTH, startX - MIN_TRAVEL) - x;
  const rightDepth = x - Math.max(viewportWidth - EDGE_ZONE_WIDTH, startX + MIN_TRAVEL);
  const depth = Math.max(0, rightDepth) - Math.max(0, leftDepth);
  return Math.max(-1, Math.min(1, depth / EDGE_ZONE_WIDTH)) * MAX_SCROLL_POINTS_PER_MS;
}
