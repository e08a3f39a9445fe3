export const matters = {
  title: 'الأعمال غير القضائية',
};
