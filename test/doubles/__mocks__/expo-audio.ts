export const players: { loop: boolean; playing: boolean }[] = [];

export const setAudioModeAsync = async () => undefined;

export function createAudioPlayer() {
  const player = {
    loop: false,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    remove: () => undefined,
  };
  players.push(player);
  return player;
}
