import type { InquiryDetail } from '@/lib/api/generated/types.gen';

export function buildInquiry(overrides: Partial<InquiryDetail> = {}): InquiryDetail {
  return {
    id: '1',
    user: { id: '2', nickname: 'Alice', photoUrl: null, suspended: false },
    category: 'question',
    body: 'Do points expire?',
    deviceInfo: { model: 'Pixel 9', os: 'Android 16', appVersion: '1.0.0' },
    status: 'open',
    reply: null,
    createdAt: '2026-03-04T12:00:00Z',
    answeredAt: null,
    ...overrides,
  };
}

export function buildAnsweredInquiry(reply: string): InquiryDetail {
  return buildInquiry({ status: 'answered', reply, answeredAt: '2026-03-04T14:00:00Z' });
}
