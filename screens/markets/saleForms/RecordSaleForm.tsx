import { zodResolver } from '@hookform/resolvers/zod';
import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { useForm, Watch } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../components/display/Banner';
import { Card } from '../../../components/display/Card';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { LocalDateRow } from '../../../components/fields/LocalDateRow';
import { FormBody } from '../../../components/layout/FormBody';
import { PiecePhoto } from '../../../components/pieces/PiecePhoto';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useToday } from '../../../contexts/TodayContext';
import type { MarketEventRow } from '../../../database/tables/markets';
import { calculateSubtotal, type BasketItem } from '../../../domain/basket';
import { createAmountSchema, createOptionalAmountSchema } from '../../../domain/inputSchemas';
import { findDefaultSaleEvent, getDefaultSaleDate } from '../../../domain/marketEvents';
import { formatFieldAmount, formatPlainAmount } from '../../../domain/money';
import type { PaymentMethod } from '../../../domain/sales';
import { formatSerialNumber } from '../../../domain/serialNumbers';
import { useRecordSaleMutation } from '../../../hooks/markets/useSaleMutations';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { PieceMarketState } from '../../../services/markets/pieceMarketStates';
import type { LocalDate } from '../../../utils/localDate';
import { parseLiveAmount } from '../LiveAmountField';
import { useAnnounceSale } from '../useAnnounceSale';
import { PaymentMethodField } from './PaymentMethodField';
import { SaleEventRow } from './SaleEventRow';
import { groupIntoSaleLines } from './saleLines';

interface RecordSaleFormProps {
  pieces: PieceMarketState[];
  /** The events that are not closed. */
  events: MarketEventRow[];
  /** Defaults to the event that is on today with all of the pieces in its stock, if there is one. */
  initialEventId?: string;
  onRecorded: () => void;
}

export function RecordSaleForm(props: RecordSaleFormProps): ReactNode {
  const { pieces, events, onRecorded } = props;
  const platform = usePlatform();
  const money = useMoneyFormatter();
  const today = useToday();
  const announceSale = useAnnounceSale();
  const recordSale = useRecordSaleMutation('inline');
  const lines = groupIntoSaleLines(pieces);
  const currentEvent = findDefaultSaleEvent(events, pieces, today);

  const [basketId] = useState(() => platform.createId());
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [eventId, setEventId] = useState(props.initialEventId ?? currentEvent?.id ?? null);
  const [localDate, setLocalDate] = useState<LocalDate>();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        prices: z.array(createAmountSchema(money)),
        adjustedTotal: createOptionalAmountSchema(money),
      }),
    ),
    defaultValues: {
      prices: lines.map(line => formatFieldAmount(line.firstPiece.price, money)),
      adjustedTotal: '',
    },
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  function createItems(prices: readonly (number | null)[]): BasketItem[] {
    return lines.flatMap(({ firstPiece, pieceIds }, index) =>
      pieceIds.map(pieceId => ({
        pieceId,
        description: firstPiece.name,
        price: prices[index] ?? 0,
      })),
    );
  }

  const submitForm = handleSubmit(({ prices, adjustedTotal }) =>
    recordSale.mutate(
      { basketId, eventId, items: createItems(prices), adjustedTotal, method, localDate },
      {
        onSuccess: sale => {
          if (sale) announceSale(sale);
          disableGuard();
          onRecorded();
        },
      },
    ),
  );

  function formatSubtotal(priceTexts: string[]): string {
    const items = createItems(priceTexts.map(text => parseLiveAmount(text, money).amount));
    return formatPlainAmount(calculateSubtotal(items), money);
  }

  const selectedEvent = events.find(event => event.id === eventId);
  const stockEventName = pieces.find(piece => piece.pendingEventId !== null)?.pendingEventName;

  return (
    <FormBody
      error={recordSale.error}
      submitButton={{
        label: 'Record sale',
        isBusy: recordSale.isPending || recordSale.isSuccess,
        onPress: () => void submitForm(),
      }}
    >
      {lines.map(({ firstPiece, pieceIds }, index) => (
        <Card key={firstPiece.id} className="px-4 pb-4 pt-1">
          <ListRow
            title={firstPiece.name}
            subtitle={
              pieceIds.length > 1
                ? pluralize('piece', pieceIds.length, true)
                : formatSerialNumber(firstPiece.serialNumber)
            }
            leading={<PiecePhoto piece={firstPiece} className="h-16 w-16 rounded-2xl" />}
          />
          <FormAmountField
            control={control}
            name={`prices.${index}`}
            label={pieceIds.length > 1 ? 'Price each' : 'Price'}
          />
        </Card>
      ))}
      {pieces.length > 1 && (
        <Watch
          control={control}
          name="prices"
          render={priceTexts => (
            <FormAmountField
              control={control}
              name="adjustedTotal"
              label="Total"
              placeholder={formatSubtotal(priceTexts)}
              hint="A different total is shared between the pieces by price."
            />
          )}
        />
      )}
      <PaymentMethodField value={method} onChange={setMethod} />
      <RowGroup>
        <SaleEventRow events={events} value={eventId} onChange={setEventId} />
        <LocalDateRow
          label="Date"
          value={localDate ?? getDefaultSaleDate(selectedEvent, today)}
          onChange={setLocalDate}
        />
      </RowGroup>
      {eventId === null && !!stockEventName && (
        <Banner message={`What you sell here leaves the stock for ${stockEventName}.`} />
      )}
    </FormBody>
  );
}
