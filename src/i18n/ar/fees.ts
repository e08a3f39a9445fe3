export const fees = {
  currency: 'ج.م',
};

export const amountErrors = {
  invalid_amount: 'اكتب المبلغ بالأرقام، مثل 2500.',
  negative_amount: 'المبلغ لا يمكن أن يكون سالبًا.',
  zero_amount: 'المبلغ يجب أن يكون أكبر من صفر.',
  amount_too_large: 'المبلغ يجب أن يكون أقل من مليار جنيه.',
  too_many_decimals: 'اكتب رقمين على الأكثر بعد العلامة العشرية.',
};
