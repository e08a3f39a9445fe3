export * from './amountInWords';
export * from './amounts';
export * from './feeResources';
export * from './feeSummary';
export * from './receiptNumber';
