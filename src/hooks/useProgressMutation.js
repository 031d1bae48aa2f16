import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

/** A mutation with `percent`, which `runTask(input, onProgress)` sets from 0 to 1. */
export function useProgressMutation(runTask) {
  const [percent, setPercent] = useState(0);
  const mutation = useMutation({
    onMutate: () => setPercent(0),
    mutationFn: input =>
      runTask(input, progress => setPercent(Math.floor(progress * 100))),
  });
  return { ...mutation, percent };
}
