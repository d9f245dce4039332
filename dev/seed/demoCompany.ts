export const DEMO_COMPANY = { name: '한빛건설', registrationNumber: '1234567891' };

export const DEMO_COMPANY_API_KEY = 'demo-company-key';
