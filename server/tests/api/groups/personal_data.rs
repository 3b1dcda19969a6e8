//! What other members, the data export and a restored backup reveal.

use serde_json::{Value, json};
use turas_server::services::restore::start_sync_generation;

use super::support::TestGroup;
use crate::export_archive::download_archive;

async fn restore_backup(test: &mut TestGroup) {
    start_sync_generation(test.app.database()).await.unwrap();
    test.organiser = test.app.create_session(&test.organiser).await;
    test.member = test.app.create_session(&test.member).await;
}

#[tokio::test]
async fn only_the_member_list_names_a_member_and_nothing_has_their_ids() {
    let test = TestGroup::new().await;
    test.member
        .update_profile(json!({ "display_name": "Corrib Pilgrim" }))
        .await;
    let walk = test.member.upload_walk(test.create_walk()).await;
    test.mark_street(&test.member, "Mill Road").await;
    test.claim_street(&test.member, "Chapel Lane").await;

    for suffix in ["", "/progress", "/streets", "/geometry", "/members"] {
        let text = test
            .organiser
            .get(&test.format_path(suffix))
            .expect_success()
            .await
            .text();

        assert_eq!(text.contains("Corrib Pilgrim"), suffix == "/members");
        for id in [test.member.id, walk.id, walk.local_id] {
            assert!(!text.contains(&id.to_string()), "{suffix}");
        }
    }
}

#[tokio::test]
async fn the_export_has_only_the_users_own_memberships_marks_and_claims() {
    let test = TestGroup::new().await;
    test.mark_street(&test.organiser, "Main Street").await;
    test.mark_street(&test.member, "Mill Road").await;
    test.claim_street(&test.member, "Chapel Lane").await;

    let mut archive = download_archive(&test.app, &test.member).await;

    let data: Value = serde_json::from_reader(archive.by_name("groups.json").unwrap()).unwrap();
    let mark = json!({ "group_id": test.group.id, "street_name": "Mill Road", "completed_on": "2026-06-17" });
    assert_eq!(data["memberships"][0]["name"], "June in Kilbride");
    assert_eq!(data["manual_completions"], json!([mark]));
    assert_eq!(data["claims"][0]["street_name"], "Chapel Lane");
}

#[tokio::test]
async fn a_restore_revokes_the_public_page() {
    let mut test = TestGroup::new().await;
    let path = test.enable_public_page(false).await;

    restore_backup(&mut test).await;

    test.app.server.get(&path).await.assert_status_not_found();
}

#[tokio::test]
async fn a_restore_replaces_the_join_code() {
    let mut test = TestGroup::new().await;

    restore_backup(&mut test).await;

    assert_ne!(
        test.member.get_group(&test.group).await.join_code,
        test.group.join_code
    );
}

#[tokio::test]
async fn a_restore_hides_a_members_walks_until_their_phone_has_synced() {
    let mut test = TestGroup::new().await;
    test.member.upload_walk(test.create_walk()).await;

    restore_backup(&mut test).await;
    test.member.upload_walk(test.create_walk()).await;

    assert_eq!(test.get_completed_length_m().await, 0);
    test.member
        .post("/me/resync-completion")
        .expect_success()
        .await;
    assert_eq!(test.get_completed_length_m().await, 900);
}
