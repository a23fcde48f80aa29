import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Photo } from '../../../components/display/Photo';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import type { DocumentPiece } from '../../../services/documents/documentStock';
import type { PackingSection } from '../../../services/documents/packingLayout';
import { LIGHT_COLORS } from '../../../theme/colors';
import { FLOATING_SHADOW } from '../../../theme/shadows';

// A miniature is a picture of paper, so it keeps the light colours and ignores the text size.

const MAX_ROW_COUNT = 6;

interface PackingListMiniatureProps {
  eventName: string;
  sections: PackingSection[];
}

export function PackingListMiniature({
  eventName,
  sections,
}: PackingListMiniatureProps): ReactNode {
  const rows = sections.flatMap(section => section.rows).slice(0, MAX_ROW_COUNT);
  return (
    <Paper>
      <View className="h-[1.5px]" style={{ backgroundColor: LIGHT_COLORS.primary }} />
      <PrintedText className="my-1 font-serif-bold text-[7.5px] leading-[10px]">
        {eventName}
      </PrintedText>
      {rows.map(({ piece }) => (
        <View
          key={piece.serialNumber}
          className="h-[18px] flex-row items-center gap-1 border-t"
          style={{ borderColor: LIGHT_COLORS.border }}
        >
          <View
            className="h-1.5 w-1.5 rounded-[1.5px] border"
            style={{ borderColor: LIGHT_COLORS.borderStrong }}
          />
          <Photo fileName={piece.coverFileName} className="h-3.5 w-3.5 rounded-sm" />
          <PrintedText className="flex-1 font-sans-semibold text-[5.5px] leading-[8px]">
            {piece.name}
          </PrintedText>
        </View>
      ))}
    </Paper>
  );
}

export function PriceCardsMiniature({ pieces }: { pieces: DocumentPiece[] }): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  return (
    <Paper>
      <View className="flex-row flex-wrap">
        {pieces.map(({ serialNumber, name, price }) => (
          <View
            key={serialNumber}
            className="h-[25px] w-[33%] items-center justify-center border-[0.5px] px-px"
            style={{ borderColor: LIGHT_COLORS.border }}
          >
            <PrintedText className="font-serif-semibold text-[4px] leading-[6px]">
              {name}
            </PrintedText>
            <PrintedText
              color={LIGHT_COLORS.primary}
              className="font-serif-bold text-[7.5px] leading-[10px]"
            >
              {price === null ? '___' : formatShortAmount(price)}
            </PrintedText>
          </View>
        ))}
      </View>
    </Paper>
  );
}

function Paper({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      className="h-[142px] w-[108px] rounded-[3px] p-2"
      style={[FLOATING_SHADOW, { backgroundColor: LIGHT_COLORS.surface }]}
    >
      {children}
    </View>
  );
}

interface PrintedTextProps {
  className: string;
  color?: string;
  children: string;
}

function PrintedText({
  className,
  color = LIGHT_COLORS.text,
  children,
}: PrintedTextProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className={clsx('max-w-full', className)}
      style={{ color }}
    >
      {children}
    </Text>
  );
}
