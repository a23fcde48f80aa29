import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a sale, to edit or delete it. */
export function useEditSale(): (saleId: string) => void {
  const navigation = useNavigation();
  return saleId => navigation.navigate('SaleEditor', { saleId });
}
