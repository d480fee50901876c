export const chart = { highest: 'Highest: {{name}}' };
