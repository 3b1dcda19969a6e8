use std::net::SocketAddr;

use tokio::io::copy_bidirectional;
use tokio::net::TcpStream;
use tokio::sync::watch;

use super::bind_loopback;

/// Forwards loopback connections to a server, so that a test can simulate its outage.
pub struct TcpProxy {
    pub address: SocketAddr,
    is_available: watch::Sender<bool>,
}

impl TcpProxy {
    pub async fn start(target: String) -> Self {
        let listener = bind_loopback().await;
        let address = listener.local_addr().unwrap();
        let (is_available, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target.clone(), receiver.clone()));
            }
        });
        Self {
            address,
            is_available,
        }
    }

    /// Closes the open connections, and each new one until `end_outage`.
    pub fn begin_outage(&self) {
        self.is_available.send_replace(false);
    }

    pub fn end_outage(&self) {
        self.is_available.send_replace(true);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target: String,
    mut is_available: watch::Receiver<bool>,
) -> std::io::Result<()> {
    let mut server = TcpStream::connect(target).await?;
    client.set_nodelay(true)?;
    server.set_nodelay(true)?;
    tokio::select! {
        biased;
        _ = is_available.wait_for(|is_available| !is_available) => Ok(()),
        result = copy_bidirectional(&mut client, &mut server) => result.map(drop),
    }
}
