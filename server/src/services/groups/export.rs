//! A user's own group data, for the data export.

use anyhow::Context;
use sea_orm::{ConnectionTrait, raw_sql};
use uuid::Uuid;

/// Names no other member, and only those groups that the user is still in.
pub async fn load_group_data(
    database: &impl ConnectionTrait,
    user_id: Uuid,
) -> anyhow::Result<serde_json::Value> {
    let statement = raw_sql!(
        Postgres,
        "SELECT jsonb_build_object(
             'memberships', ARRAY(
                 SELECT jsonb_build_object(
                     'group_id', group_id, 'name', name, 'boundary_polyline', boundary_polyline,
                     'starts_on', starts_on, 'ends_on', ends_on, 'is_organiser', is_organiser,
                     'joined_at', joined_at
                 )
                 FROM group_members JOIN groups ON groups.id = group_id
                 WHERE user_id = {user_id} ORDER BY join_sequence
             ),
             'manual_completions', ARRAY(
                 SELECT jsonb_build_object('group_id', group_id, 'street_name', name, 'completed_on', completed_on)
                 FROM manual_completions JOIN streets ON id = street_id
                 WHERE user_id = {user_id} ORDER BY completed_on, name
             ),
             'claims', ARRAY(
                 SELECT jsonb_build_object('group_id', group_id, 'street_name', name, 'expires_at', expires_at)
                 FROM street_claims JOIN streets ON id = street_id
                 WHERE user_id = {user_id} ORDER BY expires_at
             ),
             'removed_from_group_ids', ARRAY(SELECT group_id FROM group_removals WHERE user_id = {user_id})
         )"
    );
    let row = database.query_one_raw(statement).await?;
    Ok(row
        .context("the export query returned no row")?
        .try_get_by_index(0)?)
}
