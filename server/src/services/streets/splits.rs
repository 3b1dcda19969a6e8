//! Gives a street that an import split from another what groups had stored for that other street.

use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr, raw_sql};

/// `FOR KEY SHARE` skips a group or user whose concurrent deletion would fail the import.
pub async fn copy_group_records(
    transaction: &DatabaseTransaction,
    import_id: i32,
) -> Result<(), DbErr> {
    let statements = [
        raw_sql!(
            Postgres,
            "INSERT INTO manual_completions (group_id, street_id, user_id, completed_on, section_ids)
             SELECT group_id, streets.id, user_id, completed_on, ARRAY(
                 SELECT id FROM street_sections WHERE id = ANY (section_ids) AND street_id = streets.id
             )
             FROM manual_completions JOIN streets ON predecessor_id = street_id
             JOIN groups ON groups.id = group_id JOIN users ON users.id = user_id
             WHERE created_by_import_id = {import_id}
             FOR KEY SHARE OF users, groups"
        ),
        raw_sql!(
            Postgres,
            "INSERT INTO street_claims (group_id, street_id, user_id, expires_at)
             SELECT group_id, streets.id, user_id, expires_at
             FROM street_claims JOIN streets ON predecessor_id = street_id
             JOIN groups ON groups.id = group_id JOIN users ON users.id = user_id
             WHERE created_by_import_id = {import_id}
             FOR KEY SHARE OF users, groups"
        ),
        raw_sql!(
            Postgres,
            "INSERT INTO street_exclusions (group_id, street_id)
             SELECT group_id, streets.id
             FROM street_exclusions JOIN streets ON predecessor_id = street_id
             JOIN groups ON groups.id = group_id
             WHERE created_by_import_id = {import_id}
             FOR KEY SHARE OF groups"
        ),
        raw_sql!(Postgres, "SELECT notify_live_event('group_changed', id) FROM groups"),
    ];
    for statement in statements {
        transaction.execute_raw(statement).await?;
    }
    Ok(())
}
