/** The items of `source` in order. Whenever the caller waits for something else, up to `count` more are made. */
export async function* workAhead<Item>(source: AsyncGenerator<Item>, count: number): AsyncGenerator<Item> {
  const reader = new ReadableStream<Item>(
    {
      async pull(queue) {
        const next = await source.next();
        if (next.done) queue.close();
        else queue.enqueue(next.value);
      },
    },
    { highWaterMark: count },
  ).getReader();
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } finally {
    await source.return(undefined);
  }
}
