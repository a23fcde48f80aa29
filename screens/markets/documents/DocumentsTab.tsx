import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/display/Banner';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { MarketEventRow } from '../../../database/tables/markets';
import { useDocumentStockQuery } from '../../../hooks/exports/useDocumentStockQuery';
import { useShareDocumentMutation } from '../../../hooks/exports/useExportMutations';
import { DOCUMENT_FAILED_MESSAGE } from '../../../messages/exportMessages';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import type { DocumentStock } from '../../../services/documents/documentStock';
import { paginatePackingList } from '../../../services/documents/packingLayout';
import { getPaperSize } from '../../../services/documents/paper';
import { CARDS_PER_PAGE } from '../../../services/documents/renderPriceCards';
import { DOCUMENT_TITLES, type DocumentKind } from '../../../services/documents/shareDocument';
import { joinDetails } from '../../../utils/text';
import { DocumentCard, type DocumentCardState } from './DocumentCard';
import { PackingListMiniature, PriceCardsMiniature } from './DocumentMiniatures';

const PAPER_LABELS = { letter: 'US\u00A0Letter', a4: 'A4' };

export function DocumentsTab({ eventId }: { eventId: string }): ReactNode {
  return (
    <QueryView query={useDocumentStockQuery(eventId)}>
      {stock => (
        <ScreenBody>
          {stock.pieces.length === 0 ? <NoStock event={stock.event} /> : <Documents {...stock} />}
        </ScreenBody>
      )}
    </QueryView>
  );
}

function NoStock({ event }: { event: MarketEventRow }): ReactNode {
  const navigation = useNavigation();
  if (event.status === 'closed') {
    return (
      <EmptyView
        illustration="crate"
        title="Nothing left to pack"
        message="This event is closed, and its unsold pieces are back in the studio."
      />
    );
  }
  return (
    <EmptyView
      illustration="crate"
      title="Nothing to print yet"
      message="Add stock, and its packing list and price cards will be ready here."
      action={{
        label: 'Add pieces',
        icon: Plus,
        onPress: () => navigation.navigate('AddStock', { eventId: event.id }),
      }}
    />
  );
}

function Documents({ event, pieces }: DocumentStock): ReactNode {
  const share = useShareDocumentMutation();
  const paperSize = getPaperSize(usePlatform().locale.regionCode);
  const packingPages = paginatePackingList(pieces, paperSize);
  const unpricedCount = pieces.filter(piece => piece.price === null).length;

  function describePages(pageCount: number): string {
    return joinDetails([pluralize('page', pageCount, true), PAPER_LABELS[paperSize]]);
  }

  function getCardState(kind: DocumentKind): DocumentCardState {
    const isRequested = share.variables?.kind === kind;
    return {
      title: DOCUMENT_TITLES[kind],
      isBusy: share.isPending && isRequested,
      isDisabled: share.isPending && !isRequested,
      errorMessage:
        share.error && isRequested ? getErrorMessage(share.error, DOCUMENT_FAILED_MESSAGE) : null,
      onShare: () => share.mutate({ eventId: event.id, kind }),
    };
  }

  return (
    <>
      {unpricedCount > 0 && (
        <Banner
          message={
            unpricedCount === 1
              ? '1 piece has no price. Its card has a line to write one on.'
              : `${unpricedCount} pieces have no price. Their cards have a line to write one on.`
          }
        />
      )}
      <DocumentCard
        {...getCardState('packingList')}
        description={`${pluralize('piece', pieces.length, true)} by location, to tick off as you pack.`}
        detail={describePages(packingPages.length)}
        miniature={<PackingListMiniature eventName={event.name} sections={packingPages[0] ?? []} />}
      />
      <DocumentCard
        {...getCardState('priceCards')}
        description={`${pluralize('card', pieces.length, true)} to cut out, with clay, glaze and price.`}
        detail={describePages(Math.ceil(pieces.length / CARDS_PER_PAGE))}
        miniature={<PriceCardsMiniature pieces={pieces.slice(0, CARDS_PER_PAGE)} />}
      />
    </>
  );
}
