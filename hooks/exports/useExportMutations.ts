import { CSV_FAILED_MESSAGE } from '../../messages/exportMessages';
import { shareDocument, type DocumentRequest } from '../../services/documents/shareDocument';
import { shareInventoryCsv, shareSalesCsv } from '../../services/exports/shareCsv';
import type { SalesFilter } from '../../services/salesHistory/salesFilter';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

export function useShareInventoryCsvMutation(): ServiceMutation<void> {
  return useServiceMutation(shareInventoryCsv, { failureMessage: CSV_FAILED_MESSAGE });
}

export function useShareSalesCsvMutation(): ServiceMutation<SalesFilter> {
  return useServiceMutation(shareSalesCsv, { failureMessage: CSV_FAILED_MESSAGE });
}

export function useShareDocumentMutation(): ServiceMutation<DocumentRequest> {
  return useServiceMutation(shareDocument, { errorDisplay: 'inline' });
}
