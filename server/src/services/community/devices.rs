use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect, QueryTrait};
use uuid::Uuid;

use crate::domain::validation::{InvalidValue, check_length};
use crate::entities::community::device;
use crate::error::ApiResult;
use crate::schemas::community::DeviceRegistration;
use crate::services::users::run_user_transaction;
use crate::state::AppState;

const MAX_TOKEN_LENGTH: usize = 512;
const MAX_DEVICES_PER_USER: u64 = 20;

pub fn check_device_token(field: &'static str, token: &str) -> Result<(), InvalidValue> {
    check_length(field, token, 1..=MAX_TOKEN_LENGTH)?;
    if token.bytes().all(|byte| byte.is_ascii_graphic()) {
        return Ok(());
    }
    Err(InvalidValue::new(
        field,
        "must contain only printable ASCII characters",
    ))
}

/// Stores the device, and deletes the user's oldest ones beyond 20.
pub async fn register_device(
    state: &AppState,
    user_id: Uuid,
    registration: DeviceRegistration,
) -> ApiResult<()> {
    check_device_token("token", &registration.token)?;
    let on_switch_change = OnConflict::columns([device::Column::UserId, device::Column::Token])
        .update_columns([device::Column::CommunityEnabled, device::Column::ChangedAt])
        .action_and_where(device::Column::CommunityEnabled.ne(registration.community_enabled))
        .to_owned();
    let device = device::ActiveModel {
        user_id: Set(user_id),
        token: Set(registration.token),
        platform: Set(registration.platform),
        community_enabled: Set(registration.community_enabled),
        ..Default::default()
    };
    let excess_ids = device::Entity::find()
        .select_only()
        .column(device::Column::Id)
        .filter(device::Column::UserId.eq(user_id))
        .order_by_desc(device::Column::ChangedAt)
        .offset(MAX_DEVICES_PER_USER);
    run_user_transaction(state, user_id, async |transaction, _| {
        device::Entity::insert(device)
            .on_conflict(on_switch_change)
            .exec_without_returning(transaction)
            .await?;
        device::Entity::delete_many()
            .filter(device::Column::Id.in_subquery(excess_ids.into_query()))
            .exec(transaction)
            .await?;
        Ok(())
    })
    .await
}
