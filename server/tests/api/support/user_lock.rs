//! Suspends an upload on the user's row lock, so that a test can inject a fault during it.

use sea_orm::{DatabaseTransaction, TransactionTrait};
use turas_server::services::users::lock_user;

use super::{TestApp, TestUser, wait_until};

/// Makes the user's uploads wait until the returned transaction ends.
pub async fn block_uploads(app: &TestApp, user: &TestUser) -> DatabaseTransaction {
    let transaction = app.database().begin().await.unwrap();
    lock_user(&transaction, user.id).await.unwrap();
    transaction
}

pub async fn wait_for_blocked_upload(app: &TestApp) {
    let sql = "
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event = 'transactionid'
            AND query LIKE '%FOR NO KEY UPDATE'";
    wait_until("an upload is blocked", async || {
        !app.query_column::<i32>(sql).await.is_empty()
    })
    .await;
}
