//! Applies the changes of covered area that triggers queue whenever routes are added or removed.
//!
//! All users share the coverage rows. Each batch is therefore a short transaction of its own, and
//! no change, however large, keeps another user waiting.

use anyhow::Context;
use sea_orm::{ConnectionTrait, DatabaseConnection, DatabaseTransaction, raw_sql};

use crate::error::ApiResult;

const BATCH_CELL_COUNT: i32 = 200;

/// The coverage changes of one transaction.
#[must_use = "call `apply` after the commit"]
pub struct CoverageChanges {
    transaction_id: i64,
}

impl CoverageChanges {
    /// Without this call, `transaction` applies its changes in one batch while it commits.
    pub async fn defer_changes(transaction: &DatabaseTransaction) -> ApiResult<Self> {
        let statement = raw_sql!(
            Postgres,
            "SELECT txid_current(), set_config('turas.defer_coverage', 'on', true)"
        );
        let row = transaction.query_one_raw(statement).await?;
        let transaction_id = row.context("SELECT returned no row")?.try_get_by(0)?;
        Ok(Self { transaction_id })
    }

    pub async fn apply(self, database: &DatabaseConnection) -> ApiResult<()> {
        let mut batch_count = 1;
        while self.apply_batch(database).await? {
            batch_count += 1;
        }
        // Clients may have answered the commit's event before the last batch.
        if batch_count > 1 {
            let sql = "SELECT notify_live_event('map_changed')";
            database.execute_unprepared(sql).await?;
        }
        Ok(())
    }

    /// Returns whether more changes may remain.
    async fn apply_batch(&self, database: &DatabaseConnection) -> ApiResult<bool> {
        // A batch that a crash loses is still queued, so its locks need not wait for the disk.
        let statement = raw_sql!(
            Postgres,
            "SELECT apply_coverage_changes({self.transaction_id}, {BATCH_CELL_COUNT}),
                 set_config('synchronous_commit', 'off', true)"
        );
        let row = database.query_one_raw(statement).await?;
        Ok(row.context("SELECT returned no row")?.try_get_by(0)?)
    }
}

/// Applies every queued change, including those of a replica that stopped after its commit.
pub async fn apply_queued_coverage_changes(database: &DatabaseConnection) -> ApiResult<()> {
    let statement = raw_sql!(
        Postgres,
        "SELECT DISTINCT transaction_id FROM coverage_changes"
    );
    for row in database.query_all_raw(statement).await? {
        let transaction_id = row.try_get_by(0)?;
        CoverageChanges { transaction_id }.apply(database).await?;
    }
    Ok(())
}
