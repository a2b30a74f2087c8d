import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import { failureMessage } from '../../i18n';

type Way = 'buy' | 'restore';

interface Purchase {
  /** The store's own wording. There is none while the store is unavailable. */
  price?: string;
  busy?: Way | 'price';
  error?: string;
  askPrice(): void;
  buy(): void;
  restore(): void;
}

export function usePurchase(onUnlocked: () => void): Purchase {
  const { t } = useTranslation();
  const { purchases, queries } = useStores();
  // Static, so that a sync in the background does not ask the store again.
  const price = useQuery(
    { queryKey: ['price'], queryFn: purchases.price, staleTime: 'static' },
    queries,
  );
  const purchase = useMutation({ mutationFn: (way: Way) => purchases[way]() }, queries);

  function attempt(way: Way): void {
    if (purchase.isPending) return;
    // A callback given here is dropped if the Paywall has been closed meanwhile.
    purchase.mutate(way, { onSuccess: result => result === 'unlocked' && onUnlocked() });
  }

  function explain(): string | undefined {
    switch (purchase.data) {
      case undefined:
        return price.isError ? t('premium.noPrice') : undefined;
      case 'unlocked':
        return undefined;
      case 'nothing':
        return purchase.variables === 'restore' ? t('premium.nothingToRestore') : undefined;
      case 'store_failed':
        return t('premium.storeFailed');
      case 'invalid_receipt':
      case 'receipt_taken':
        return failureMessage(purchase.data);
      default:
        return t('premium.unconfirmed');
    }
  }

  return {
    price: price.data,
    busy: purchase.isPending ? purchase.variables : price.isPending ? 'price' : undefined,
    error: explain(),
    askPrice() {
      purchase.reset();
      void price.refetch();
    },
    buy: () => attempt('buy'),
    restore: () => attempt('restore'),
  };
}
