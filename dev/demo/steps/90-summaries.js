export async function seedDemoData(demo) {
  await demo.runJob('writeDailySummaries');
}
