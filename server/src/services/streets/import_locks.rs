//! Ensures that a walk whose upload overlaps an import is still matched against that import.

use sea_orm::{ConnectionTrait, DatabaseConnection, DatabaseTransaction, DbErr, raw_sql};

/// Returns the id of the latest import, and marks it as in use until the transaction ends.
/// This blocks neither an import nor another caller.
pub async fn pin_latest_import(transaction: &DatabaseTransaction) -> Result<Option<i32>, DbErr> {
    let statement = raw_sql!(
        Postgres,
        "SELECT max(id),
             pg_advisory_xact_lock_shared(hashtext('turas_street_import'), coalesce(max(id), 0))
         FROM street_imports"
    );
    let row = transaction.query_one_raw(statement).await?;
    row.map_or(Ok(None), |row| row.try_get_by_index(0))
}

/// Waits for the transactions that pinned the import before `import_id`.
pub async fn wait_for_previous_pins(
    database: &DatabaseConnection,
    import_id: i32,
) -> Result<(), DbErr> {
    let statement = raw_sql!(
        Postgres,
        "SELECT pg_advisory_xact_lock(hashtext('turas_street_import'), {import_id} - 1)"
    );
    database.execute_raw(statement).await?;
    Ok(())
}
