import { useState } from 'react';
import { useServiceContext } from '../../contexts/StudioContext';
import type { Basket } from '../../domain/basket';
import { loadBasket, refreshBasket, saveBasket } from '../../services/sales/openBasket';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

export function useSavedBasketQuery(eventId: string): QueryState<Basket> {
  return useServiceQuery(['savedBasket', eventId], context => loadBasket(context, eventId));
}

/** Like `useState`, but each change is saved, and the value follows changes in the database. */
export function useOpenBasket(
  eventId: string,
  savedBasket: Basket,
): [basket: Basket, setBasket: (basket: Basket) => void] {
  const context = useServiceContext();
  const [editedBasket, setEditedBasket] = useState(savedBasket);
  const refreshedQuery = useServiceQuery(['refreshedBasket', eventId, editedBasket], () =>
    refreshBasket(context, { eventId, basket: editedBasket }),
  );

  function setBasket(basket: Basket): void {
    setEditedBasket(basket);
    void saveBasket(context, { eventId, basket });
  }

  return [refreshedQuery.data ?? editedBasket, setBasket];
}
