import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import type { Product } from '../domain/billing.types';

interface ProductsQuery {
  /** Undefined while loading, and empty when the store is unreachable or sells nothing. */
  products: Product[] | undefined;
  reloadProducts: () => void;
}

export function useProducts(): ProductsQuery {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[]>();

  const loadProducts = useCallback(() => {
    billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing]);
  useEffect(loadProducts, [loadProducts]);

  function reloadProducts(): void {
    setProducts(undefined);
    loadProducts();
  }

  return { products, reloadProducts };
}
