import type { ReactNode } from 'react';
import { useStage } from '../../contexts/StudioSetupContext';
import { Photo } from '../display/Photo';

interface PiecePhotoProps {
  piece: { coverFileName: string | null; stageId: string };
  /** Defaults to the thumbnail of a row. */
  className?: string;
  children?: ReactNode;
}

/** A piece's cover, or a pot silhouette in its stage's colour. */
export function PiecePhoto({
  piece,
  className = 'h-12 w-12 rounded-xl',
  children,
}: PiecePhotoProps): ReactNode {
  return (
    <Photo
      fileName={piece.coverFileName}
      silhouetteColor={useStage(piece.stageId)?.color}
      className={className}
    >
      {children}
    </Photo>
  );
}
