import type { KhqrCodeResponse } from "../protocol";

export function createKhqrCode(overrides: Partial<KhqrCodeResponse> = {}): KhqrCodeResponse {
  return {
    accountNumber: "000111222",
    bankName: "Test Bank",
    currency: "USD",
    id: "code-1",
    isMerchant: false,
    payeeName: "SOKHA CHAN",
    ...overrides,
  };
}
