export { PackageFormScreen } from './package-form-screen';
export { PricingScreen } from './pricing-screen';
export { ProductFormScreen } from './product-form-screen';
export { ProductsScreen } from './products-screen';
export { RateFormScreen } from './rate-form-screen';
export { TableFormScreen } from './table-form-screen';
export { TablesScreen } from './tables-screen';
export { TierFormScreen } from './tier-form-screen';
