import type { ReactNode } from 'react';
import { Card } from '../../components/display/Card';
import { ThemedText } from '../../components/display/ThemedText';

/** Renders nothing if `text` is empty. */
export function NotesCard({ title, text }: { title: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Card className="gap-1.5 p-4">
      <ThemedText variant="overline" color="textMuted">
        {title}
      </ThemedText>
      <ThemedText selectable>{text}</ThemedText>
    </Card>
  );
}
