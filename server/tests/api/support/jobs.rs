//! Runs jobs on the test's clock, in place of the workers.

use axum::http::StatusCode;
use chrono::TimeDelta;
use strum::VariantArray;
use turas_server::entities::outbox_job::JobKind;
use turas_server::jobs::run_job;
use turas_server::services::outbox::dispatch_due_jobs;
use uuid::Uuid;

use super::{TestApp, TestUser};

impl TestApp {
    /// Makes one attempt at each job that is due.
    pub async fn run_due_jobs(&self) {
        for job_id in self.dispatch_due_jobs().await {
            run_job(&self.state, job_id).await.unwrap();
        }
    }

    pub async fn dispatch_due_jobs(&self) -> Vec<Uuid> {
        let mut job_ids = Vec::new();
        for &kind in JobKind::VARIANTS {
            job_ids.extend(
                dispatch_due_jobs(self.database(), kind, self.now())
                    .await
                    .unwrap(),
            );
        }
        job_ids
    }

    /// Advances the clock from retry to retry until no job is left.
    pub async fn drain_jobs(&self) {
        let sql = "SELECT run_at FROM outbox_jobs ORDER BY run_at LIMIT 1";
        while let Some(run_at) = self.query_column(sql).await.pop() {
            // The clock has whole milliseconds, and a trigger writes microseconds.
            self.set_time(self.now().max(run_at) + TimeDelta::milliseconds(1));
            self.run_due_jobs().await;
        }
    }

    /// Requests an export, runs its job, and returns the download URL.
    pub async fn create_export(&self, user: &TestUser) -> String {
        user.post("/me/export")
            .await
            .assert_status(StatusCode::ACCEPTED);
        self.run_due_jobs().await;
        user.get_data_export().await.download_url.unwrap()
    }
}
