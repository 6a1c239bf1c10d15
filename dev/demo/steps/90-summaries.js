export async function seedDemoData(demo) {
  // The scheduler may have summarized the empty shop before seeding, and the job writes once a day.
  await demo.db.recursiveDelete(demo.db.collection('dailySummaries'));
  await demo.runJob('writeDailySummaries');
}
