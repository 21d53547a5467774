import { router } from 'expo-router';

export function openQuestions({ serviceId, scanIds, askAt }) {
  router.push({ pathname: '/questions', params: { serviceId, scanIds: scanIds.join(), askAt } });
}
