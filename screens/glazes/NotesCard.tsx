import type { ReactNode } from 'react';
import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/display/Card';

/** Renders nothing if `text` is empty. */
export function NotesCard({ title, text }: { title: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Card className="gap-1.5 p-4">
      <AppText variant="overline" color="textMuted">
        {title}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}
