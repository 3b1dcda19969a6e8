//! Six-digit codes that prove access to a mailbox. Only their hashes are stored.
//!
//! A code is created and redeemed under the user's row lock, and deleted under that lock when its
//! recipient changes. So a valid code was always sent to the current recipient.

use chrono::TimeDelta;
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, ExprTrait, Set};

use super::users::run_user_transaction;
use crate::entities::mailed_code::{ActiveModel, Column, Entity, Purpose};
use crate::entities::user;
use crate::error::ApiResult;
use crate::state::AppState;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const MAX_ATTEMPTS: i32 = 5;

/// Returns a new code, which replaces any earlier one for `purpose`.
pub async fn create_code(
    state: &AppState,
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    purpose: Purpose,
) -> Result<String, DbErr> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    delete_code(transaction, user_id, purpose).await?;
    ActiveModel {
        user_id: Set(user_id),
        purpose: Set(purpose),
        code_hash: Set(hash_code(state, user_id, purpose, &code)),
        attempt_count: Set(0),
        expires_at: Set(state.now() + CODE_LIFETIME),
    }
    .insert(transaction)
    .await?;
    Ok(code)
}

/// Uses up `code` and runs `write` in one transaction. An invalid `code` counts as an attempt, and
/// returns `None`.
pub async fn redeem_code<T>(
    state: &AppState,
    user_id: Uuid,
    purpose: Purpose,
    code: &str,
    write: impl AsyncFnOnce(&DatabaseTransaction, user::Model) -> ApiResult<T>,
) -> ApiResult<Option<T>> {
    let digits: String = code.split_whitespace().collect();
    let code_hash = hash_code(state, user_id, purpose, &digits);
    run_user_transaction(state, user_id, async |transaction, user| {
        let stored_codes = Entity::update_many()
            .col_expr(
                Column::AttemptCount,
                Column::AttemptCount.into_expr().add(1),
            )
            .filter(Column::UserId.eq(user_id))
            .filter(Column::Purpose.eq(purpose))
            .filter(Column::AttemptCount.lt(MAX_ATTEMPTS))
            .filter(Column::ExpiresAt.gt(state.now()))
            .exec_with_returning(transaction)
            .await?;
        if !stored_codes
            .iter()
            .any(|stored| stored.code_hash == code_hash)
        {
            // An error here would roll the attempt count back.
            return Ok(None);
        }
        delete_code(transaction, user_id, purpose).await?;
        write(transaction, user).await.map(Some)
    })
    .await
}

pub async fn delete_code(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    purpose: Purpose,
) -> Result<(), DbErr> {
    Entity::delete_by_id((user_id, purpose))
        .exec(transaction)
        .await?;
    Ok(())
}

fn hash_code(state: &AppState, user_id: Uuid, purpose: Purpose, code: &str) -> Vec<u8> {
    let prefix = match purpose {
        Purpose::PasswordReset => "reset_code",
        Purpose::EmailConfirmation => "email_code",
    };
    state
        .signer
        .hash_value(prefix, &format!("{user_id}:{code}"))
}
