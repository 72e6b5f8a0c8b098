import Circle from 'lucide-react-native/icons/circle';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

interface AnswerMarkProps {
  kept: boolean;
  color: string;
}

export function AnswerMark({ kept, color }: AnswerMarkProps): ReactElement {
  return kept ? (
    <Circle aria-hidden size={26} strokeWidth={3.5} color={color} />
  ) : (
    <X aria-hidden size={30} strokeWidth={3.25} color={color} />
  );
}
