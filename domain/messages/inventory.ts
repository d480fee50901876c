export const inventoryMessages = {
  insufficient_stock: { en: 'Only {left} left of {item}', es: 'Solo quedan {left} de {item}' },
};
