import { QUESTIONS } from '@/constants/texts';
import { prizesText } from '@/models/format';
import type { Session } from '@/models/session';

import type { Question } from '../ui/ConfirmDialog';

export function deleteQuestion(
  { startedAt, prizes }: Session,
  dateText: (iso: string) => string,
): Question {
  return { ...QUESTIONS.deleteFlight, subject: `${dateText(startedAt)}\n${prizesText(prizes)}` };
}
