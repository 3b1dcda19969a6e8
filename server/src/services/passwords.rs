//! Changing a password.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, IntoActiveModel, QueryTrait, Set};

use super::mailed_codes::delete_code;
use super::rate_limits::PASSWORD_CHECK_BY_USER;
use super::users::{get_user, run_user_transaction};
use crate::domain::account::check_password;
use crate::entities::mailed_code::Purpose;
use crate::entities::{session, user};
use crate::error::{ApiError, ApiResult};
use crate::schemas::account::PasswordChange;
use crate::state::AppState;

/// Changes the password and revokes every session except `session_id`.
pub async fn change_password(
    state: &AppState,
    user_id: Uuid,
    session_id: Uuid,
    change: PasswordChange,
) -> ApiResult<()> {
    check_password("new_password", &change.new_password)?;
    let current_hash = verify_current_password(state, user_id, &change.current_password).await?;
    let new_hash = state
        .password_hasher
        .hash_password(&change.new_password)
        .await?;

    run_user_transaction(state, user_id, async |transaction, user| {
        if user.password_hash != current_hash {
            return Err(ApiError::WrongPassword);
        }
        replace_password(transaction, user, new_hash, Some(session_id)).await?;
        Ok(())
    })
    .await
}

/// Returns the hash that `password` matched. The caller compares it again under the user's row lock.
pub async fn verify_current_password(
    state: &AppState,
    user_id: Uuid,
    password: &str,
) -> ApiResult<String> {
    PASSWORD_CHECK_BY_USER.count_request(state, user_id).await?;
    let hash = get_user(&state.database, user_id).await?.password_hash;
    if !state
        .password_hasher
        .verify_password(password, &hash)
        .await?
    {
        return Err(ApiError::WrongPassword);
    }
    Ok(hash)
}

/// Also deletes the reset code, a pending email change, and every session except
/// `retained_session_id`.
pub async fn replace_password(
    transaction: &DatabaseTransaction,
    user: user::Model,
    password_hash: String,
    retained_session_id: Option<Uuid>,
) -> Result<user::Model, DbErr> {
    delete_code(transaction, user.id, Purpose::PasswordReset).await?;
    if user.pending_email.is_some() {
        delete_code(transaction, user.id, Purpose::EmailConfirmation).await?;
    }
    session::Entity::delete_many()
        .filter(session::Column::UserId.eq(user.id))
        .apply_if(retained_session_id, |query, id| {
            query.filter(session::Column::Id.ne(id))
        })
        .exec(transaction)
        .await?;
    let mut changes = user.into_active_model();
    changes.password_hash = Set(password_hash);
    changes.pending_email = Set(None);
    changes.update(transaction).await
}
