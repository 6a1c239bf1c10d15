async function reportScamMessage(demo) {
  const { seller1: seller, shopper3: sender } = demo.accounts;
  const thread = await demo.openThread(sender, seller.storeId);
  const message = await demo.sendMessage(sender, thread, {
    text: 'Nimekutumia pesa kimakosa. Nirudishie TSh 80,000 kwa namba yangu haraka.',
  });
  await demo.call(seller, 'markThreadRead', { threadId: thread.id, sequence: message.sequence });
  await demo.call(seller, 'submitReport', {
    kind: 'message',
    threadId: thread.id,
    targetId: message.id,
    reason: 'scam',
    note: 'Sijapokea pesa yoyote kutoka kwake.',
  });
}

export async function seedDemoData(demo) {
  await demo.runInPast({ hours: 6 }, () => reportScamMessage(demo));
  await demo.runInPast({ hours: 3 }, () =>
    demo.call(demo.accounts.shopper4, 'submitReport', {
      kind: 'listing',
      targetId: demo.products.powerBank.id,
      reason: 'misleading',
      note: 'It charges my phone only twice.',
    }),
  );
}
