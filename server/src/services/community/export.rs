//! A user's own community data, for the data export.

use anyhow::Context;
use sea_orm::{ConnectionTrait, raw_sql};
use uuid::Uuid;

/// Identifies other walkers only as the user has already seen them: by name or by route id.
pub async fn load_community_data(
    database: &impl ConnectionTrait,
    user_id: Uuid,
) -> anyhow::Result<serde_json::Value> {
    let statement = raw_sql!(
        Postgres,
        "SELECT jsonb_build_object(
             'privacy_zones', ARRAY(
                 SELECT jsonb_build_object('lat', lat, 'lng', lng, 'is_recurring', is_recurring)
                 FROM privacy_zones WHERE user_id = {user_id}
             ),
             'devices', ARRAY(
                 SELECT jsonb_build_object('platform', platform, 'community_enabled', community_enabled)
                 FROM devices WHERE user_id = {user_id}
             ),
             'blocked_walkers', ARRAY(SELECT display_name FROM active_blocks WHERE user_id = {user_id}),
             'hidden_route_ids', ARRAY(SELECT route_id FROM hidden_routes WHERE user_id = {user_id}),
             'reports', ARRAY(
                 SELECT jsonb_build_object('route_id', route_id, 'reason', reason, 'created_at', created_at)
                 FROM reports WHERE reporter_id = {user_id}
             )
         )"
    );
    let row = database.query_one_raw(statement).await?;
    Ok(row
        .context("the export query returned no row")?
        .try_get_by_index(0)?)
}
