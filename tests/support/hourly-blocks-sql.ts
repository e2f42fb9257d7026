/** A statement that stores `blocksPerDay` one-hour Work blocks on each of the `dayCount` days up to 2027-01-13. */
export function createHourlyBlocksSql(dayCount: number, blocksPerDay: number) {
  return `
    INSERT INTO blocks (id, date, startMin, endMin, categoryId, title, updatedAt)
    WITH RECURSIVE numbers (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers WHERE n + 1 < ${dayCount * blocksPerDay})
    SELECT n, date('2027-01-13', -(n / ${blocksPerDay}) || ' days'),
      n % ${blocksPerDay} * 60, n % ${blocksPerDay} * 60 + 60, 'work', 'Work', 0
    FROM numbers`;
}
