import { useEffect } from 'react';
import { selectProduct } from '../store/products/productsSlice';
import { loadProduct } from '../store/products/productThunks';
import type { Product } from '../types/product';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Selects the product with `barcode`, and reads it from storage if the background load has not reached it. */
export function useProduct(barcode: string | undefined): Product | undefined {
  const dispatch = useAppDispatch();
  const product = useAppSelector((state) => selectProduct(state, barcode));
  const isMissing = product === undefined;
  useEffect(() => {
    if (barcode !== undefined && isMissing) void dispatch(loadProduct(barcode));
  }, [barcode, dispatch, isMissing]);
  return product;
}
