import type {ApiClient} from './apiClient';
import type {Page, Schemas} from './types';

export async function fetchClosedCheckouts(
  api: ApiClient,
  cursor: string | null,
): Promise<Page<Schemas['CheckoutPublic']>> {
  return (await api.get('/checkouts', {params: {state: 'closed', cursor}}))
    .data;
}

export async function fetchCheckout(
  api: ApiClient,
  checkoutId: string,
): Promise<Schemas['CheckoutWithLines']> {
  return (await api.get(`/checkouts/${encodeURIComponent(checkoutId)}`)).data;
}
