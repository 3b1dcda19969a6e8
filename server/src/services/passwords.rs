//! Changing a password.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, IntoActiveModel, QueryTrait, Set};

use super::rate_limits::PASSWORD_CHANGE_BY_USER;
use super::users::{get_user, run_user_transaction};
use crate::domain::account::check_password;
use crate::entities::{password_reset, session, user};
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
    PASSWORD_CHANGE_BY_USER
        .count_request(state, user_id)
        .await?;

    let hasher = &state.password_hasher;
    let current_hash = get_user(&state.database, user_id).await?.password_hash;
    if !hasher
        .verify_password(&change.current_password, &current_hash)
        .await?
    {
        return Err(ApiError::WrongPassword);
    }
    let new_hash = hasher.hash_password(&change.new_password).await?;

    run_user_transaction(state, user_id, async |transaction, user| {
        if user.password_hash != current_hash {
            return Err(ApiError::WrongPassword);
        }
        replace_password(transaction, user, new_hash, Some(session_id)).await?;
        Ok(())
    })
    .await
}

/// Also deletes the reset code, and every session except `retained_session_id`.
pub async fn replace_password(
    transaction: &DatabaseTransaction,
    user: user::Model,
    password_hash: String,
    retained_session_id: Option<Uuid>,
) -> Result<user::Model, DbErr> {
    password_reset::Entity::delete_by_id(user.id)
        .exec(transaction)
        .await?;
    session::Entity::delete_many()
        .filter(session::Column::UserId.eq(user.id))
        .apply_if(retained_session_id, |query, id| {
            query.filter(session::Column::Id.ne(id))
        })
        .exec(transaction)
        .await?;
    let mut changes = user.into_active_model();
    changes.password_hash = Set(password_hash);
    changes.update(transaction).await
}
